import {
  advanceTime,
  changeAppState,
  createDevice,
  mountInterface,
  pressButton,
  readStoredData,
  renderApp,
} from '../support/renderApp.js';

async function recreateInterfaceWhilePlaying() {
  const device = createDevice({ clipDurationMs: 30_000 });
  const services = await renderApp(device);
  await pressButton('Listen from verse 1.1');
  await advanceTime(1000);
  await changeAppState('background');
  await mountInterface(services);
  await pressButton(/Continue reading/);
  return device;
}

test('controls the audio that was already playing', async () => {
  const { phone } = await recreateInterfaceWhilePlaying();

  await pressButton('Pause');

  expect(phone.getSoundingClip()).toBeNull();
});

test('counts as being in the foreground', async () => {
  const device = await recreateInterfaceWhilePlaying();

  await advanceTime(3000);

  expect(Object.keys(readStoredData(device, 'readMarks').readAtByVerseId)).toEqual(['1.1']);
});
