import { screen, waitFor } from '@testing-library/react-native';
import { buildCycle, buildPregnancyTest } from '@test/factories';
import { openScreen, renderApp } from '@test/renderApp';
import { chooseOption, fillField, pressButton } from '@test/userActions';

const bloodTest = buildPregnancyTest({ date: '2027-01-08', kind: 'blood', hcg: 85 });

async function openTestEditor(pregnancyTestId?: string) {
  const app = await renderApp({ records: [buildCycle({ id: 'cycle-1' }), bloodTest] });
  openScreen('PregnancyTestEditor', { pregnancyTestId });
  return app;
}

it('saves an ultrasound in the active cycle', async () => {
  const { server, user } = await openTestEditor();

  await chooseOption('Ultrasound');
  await fillField('Gestational sac', '12.5');
  await chooseOption('Yes');
  await pressButton('Save test');

  await waitFor(() =>
    expect(server.getRecords(user, 'pregnancyTest')).toContainEqual(
      expect.objectContaining({ cycleId: 'cycle-1', sacMm: 12.5, heartbeat: 'yes' }),
    ),
  );
});

it('hides the fields of the other kinds', async () => {
  await openTestEditor(bloodTest.id);

  await chooseOption('Urine');

  expect(screen.queryByLabelText('hCG')).toBeNull();
});

it('shows the previous hCG value', async () => {
  await openTestEditor();

  await chooseOption('Blood hCG');

  expect(screen.getByText('Last: 85 on Jan 8')).toBeOnTheScreen();
});

it('deletes the test after a confirmation', async () => {
  const { server, user } = await openTestEditor(bloodTest.id);

  await pressButton('Delete this test');
  await pressButton('Delete');

  await waitFor(() => expect(server.getRecords(user, 'pregnancyTest')).toEqual([]));
});

it('says how an hCG below the detection limit is saved', async () => {
  await openTestEditor(bloodTest.id);

  await fillField('hCG', '<0.5');

  expect(screen.getByText('This is saved as 0.')).toBeOnTheScreen();
});

it('warns that another kind discards the entered result', async () => {
  await openTestEditor(bloodTest.id);

  await chooseOption('Ultrasound');

  expect(screen.getByText(/^The result you entered for another kind/)).toBeOnTheScreen();
});

it('starts with the kind of the cycle’s latest test', async () => {
  await openTestEditor();

  expect(await screen.findByLabelText('hCG')).toBeOnTheScreen();
});
