import { screen } from '@testing-library/react-native';
import { showSubmitError, useAppForm } from '@/components/form/use-app-form';
import { Button } from '@/components/ui/button';
import { ApiError } from '@/store/api/api-error';
import { getFieldErrorMessage } from '@/utils/error-message';
import { pressControl } from '../support/press-control';
import { renderScreen } from '../support/render';

const PHONE_ERROR = new ApiError('POST /sales', 422, {
  code: 'validation_failed',
  fieldErrors: [{ path: 'phone', code: 'invalid_phone', message: 'must be a phone number' }],
});

function FormWithoutFields() {
  const form = useAppForm({ defaultValues: { phone: '' } });
  function submitValue() {
    form.setFieldValue('phone', '+1');
    showSubmitError(form, PHONE_ERROR);
  }
  return <Button label="Save" onPress={submitValue} />;
}

it('shows as a toast the error of a value that has no field on screen', async () => {
  await renderScreen(FormWithoutFields);
  await pressControl('Save');
  expect(await screen.findByText(getFieldErrorMessage('invalid_phone'))).toBeOnTheScreen();
});
