import createConfig from '../../app.config.js';

function createConfigWith(environment) {
  jest.replaceProperty(process, 'env', environment);
  return createConfig();
}

afterEach(() => jest.restoreAllMocks());

describe.each(['preview', 'production'])('a %s build', (profile) => {
  test.each([undefined, '', 'audio.example.org', 'http://audio.example.org'])(
    'rejects the audio address %p',
    (baseUrl) => {
      const environment = { EAS_BUILD_PROFILE: profile, EXPO_PUBLIC_AUDIO_BASE_URL: baseUrl };

      expect(() => createConfigWith(environment)).toThrow(
        /needs EXPO_PUBLIC_AUDIO_BASE_URL set to the HTTPS address/,
      );
    },
  );

  test('accepts an HTTPS audio address', () => {
    const environment = {
      EAS_BUILD_PROFILE: profile,
      EXPO_PUBLIC_AUDIO_BASE_URL: 'https://audio.example.org',
    };

    expect(createConfigWith(environment).name).toBe('Nitya Gita');
  });
});

test('a development build needs no audio address', () => {
  expect(createConfigWith({ EAS_BUILD_PROFILE: 'development' }).name).toBe('Nitya Gita');
});
