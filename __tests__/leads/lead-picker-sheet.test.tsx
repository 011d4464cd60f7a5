import { screen } from '@testing-library/react-native';
import { LeadPickerSheet } from '@/components/leads/lead-picker-sheet';
import { pressControl } from '../support/press-control';
import { renderScreen } from '../support/render';
import { createLead, LEAD_ID, mockLeadList } from './lead-fixtures';

async function renderPicker(selectedLeadId: string | null) {
  const onSelect = jest.fn();
  mockLeadList([createLead()]);
  await renderScreen(() => (
    <LeadPickerSheet
      isOpen
      selectedLeadId={selectedLeadId}
      onSelect={onSelect}
      onClose={jest.fn()}
    />
  ));
  await screen.findByText('Olivia Walsh');
  return onSelect;
}

describe('LeadPickerSheet', () => {
  it('selects an open lead', async () => {
    const onSelect = await renderPicker(null);
    await pressControl(/Olivia Walsh/, 'radio');
    expect(onSelect).toHaveBeenCalledWith(expect.objectContaining({ id: LEAD_ID }));
  });

  it('removes the link', async () => {
    const onSelect = await renderPicker(LEAD_ID);
    await pressControl('No lead', 'radio');
    expect(onSelect).toHaveBeenCalledWith(null);
  });
});
