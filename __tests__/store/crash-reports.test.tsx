import { render, screen } from '@testing-library/react-native';
import { AppProviders } from '@/app/app-providers';
import { ApiError } from '@/store/api/api-error';
import { reportError, setCrashReporter } from '@/store/report-error';
import { createTestServices } from '../support/test-services';

const services = createTestServices();
const { recordError } = services.crashReporter;

beforeEach(() => setCrashReporter(services.crashReporter));

describe('crash reports', () => {
  it.each([
    'emily@example.com',
    '+1 212 555 0123',
    'RICV920314MQRSNL09',
    '012180000000000015',
    'https://sacbe.test/pay/token',
  ])('mask %s', (value) => {
    reportError(new Error(`Cannot read ${value} here`));
    const [report] = recordError.mock.calls[0];
    expect(`${report.message} ${report.stack}`).not.toContain(value);
  });

  it('include a server failure', () => {
    reportError(new ApiError('GET /sales', 500, { code: 'internal_error' }));
    expect(recordError).toHaveBeenCalledTimes(1);
  });

  it.each([0, 422, 503])('omit an expected failure with status %i', (status) => {
    reportError(new ApiError('GET /sales', status, {}));
    expect(recordError).not.toHaveBeenCalled();
  });

  it('include a rendering error, which shows the crash screen', () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    function BrokenScreen() {
      throw new Error('Rendering failed');
    }
    render(
      <AppProviders services={services}>
        <BrokenScreen />
      </AppProviders>,
    );
    consoleError.mockRestore();
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(recordError).toHaveBeenCalledWith(
      expect.objectContaining({ message: 'Rendering failed' }),
    );
  });
});
