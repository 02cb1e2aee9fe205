// Large files that a library imports but that the app never reaches. They are bundled empty. The build stops if one
// has moved, or if any bundled file outside its library names one. Prefer unused-exports.js, which is exact.
const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { isIn } = require('./places');

const PHONES = ['android', 'ios'];
const inside = (folder, names) => names.split(' ').map((name) => `${folder}/${name}`);

/** `parts` are files or folders. `names` is how other code would ask for them. `on` limits the platforms. */
const UNUSED = [
  {
    library: 'zod',
    parts: [
      'v4/locales/index.js',
      ...inside('v4/core', 'compile.js to-json-schema.js json-schema-processors.js json-schema-generator.js'),
      'v4/core/serialize.js',
      ...inside('v4/classic', 'from-json-schema.js deserialize.js'),
    ],
    names: /\bz\.(locales|compile|(de)?serialize)\b|JSONSchema/,
  },
  {
    // phone-plans.js leaves out the data that these need.
    library: 'libphonenumber-js',
    parts: [],
    names: /\.format(National|International|\()/,
  },
  {
    // Asked for only to draw a logo inside a QR code.
    library: 'react-native-svg',
    on: PHONES,
    parts: ['src/css', 'src/xml.tsx'],
    names: /\b(Svg(Css|Xml|Uri|Ast|From)\w*|LocalSvg)\b/,
    except: 'react-native-qrcode-svg',
  },
  {
    library: 'react-native-svg',
    on: PHONES,
    parts: ['src/elements/filters'],
    names: /\b(Filter|Fe[A-Z]\w+)\b(?=[^;]*from 'react-native-svg')/,
  },
  {
    // It imports these everywhere, and calls them only in a browser.
    library: 'react-native-reanimated',
    on: PHONES,
    parts: inside('src', 'layoutReanimation/web common/web'),
    names: /reanimated\/\S*\bweb\b/,
  },
  {
    // Called only while developing. It brings all of semver along.
    library: 'react-native-reanimated',
    keptInDev: true,
    parts: ['scripts/validate-worklets-version.js'],
    names: /validate-worklets-version/,
  },
  {
    library: 'react-native-svg',
    on: ['web'],
    parts: ['lib/module/xml.js'],
    names: /\bSvg(Xml|Uri|Ast|From)\w*/,
  },
  {
    // The app draws its own headers and tab bar. The two rules after this one see that it still does.
    library: '@react-navigation/elements',
    parts: [
      ...inside('lib/module', 'Badge.js Button.js PlatformPressable.js'),
      ...inside('lib/module/Header', 'Header.js HeaderBackButton.js HeaderBackground.js HeaderButton.js'),
    ],
    names: /\b(Badge|Button|PlatformPressable|Header(BackButton|Background|Button)?)\b/,
    except: '@react-navigation',
  },
  {
    library: '@react-navigation/bottom-tabs',
    parts: ['lib/module/views/BottomTabItem.js'],
    names: /\bBottomTabBar\b|\.Navigator\s(?![^>]*tabBar=[^>]*headerShown: false)/,
  },
  {
    library: '@react-navigation/native-stack',
    parts: [],
    names: /\.Navigator\s(?![^>]*headerShown: false)/,
  },
  {
    // Every browser has XMLHttpRequest, which axios prefers.
    library: 'axios',
    on: ['web'],
    parts: ['lib/adapters/fetch.js'],
    names: /\badapter\b|getAdapter/,
  },
  {
    library: '@react-navigation/routers',
    parts: ['lib/module/DrawerRouter.js'],
    names: /Drawer(Router|Actions)/,
  },
  {
    library: 'react-native-web',
    parts: inside(
      'dist/vendor/react-native/Animated/components',
      'AnimatedFlatList.js AnimatedSectionList.js',
    ),
    names: /\bAnimated\.(Flat|Section)List\b/,
  },
];

for (const { library, parts } of UNUSED) {
  const homes = ['..', '../..'].map((root) => path.join(__dirname, root, 'node_modules', library));
  const moved = parts.find((part) => !homes.some((home) => existsSync(path.join(home, part))));
  if (moved) throw new Error(`${library} no longer has ${moved}. Update bundling/unused-files.js.`);
}

const rulesFor = (file, platform) =>
  UNUSED.filter(({ library, on }) => isIn(file, library) && (!on || on.includes(platform)));

const isLeftOut = (file, platform, dev) =>
  rulesFor(file, platform)
    .filter(({ keptInDev }) => !(dev && keptInDev))
    .some(({ library, parts }) => parts.some((part) => isIn(file, `${library}/${part}`)));

/** Throws if `importer`, which asks for `file`, names a part of that library that is left out. */
function checkImporter(file, importer, platform) {
  for (const { library, names, except } of rulesFor(file, platform)) {
    if (isIn(importer, library) || isIn(importer, except)) continue;
    const [name] = names.exec(readFileSync(importer, 'utf8')) ?? [];
    if (name)
      throw new Error(`${importer} uses ${name}, which bundling/unused-files.js leaves out of ${library}.`);
  }
}

module.exports = { checkImporter, isLeftOut };
