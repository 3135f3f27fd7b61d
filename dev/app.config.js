import createRootConfig from '../app.config.js';

// Icons and config plugins matter only to native builds, which are made from the root project.
export default function createConfig() {
  const { name, slug, version, orientation, userInterfaceStyle } = createRootConfig();
  return {
    name,
    slug,
    version,
    orientation,
    userInterfaceStyle,
    platforms: ['ios', 'android', 'web'],
    web: { favicon: '../assets/icon.png' },
  };
}
