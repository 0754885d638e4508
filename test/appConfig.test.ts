import config from '@/app.config';

it('enables the iOS scene life cycle', () => {
  expect(config.plugins).toContainEqual(['expo-build-properties', { ios: { enableSceneSupport: true } }]);
});
