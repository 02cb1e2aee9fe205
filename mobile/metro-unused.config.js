// Metro bundles all that a library's index exports. These are large parts that the app never calls, and that are
// left out. The build stops if one has moved, or if any bundled file outside its library names one.
const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');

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
    library: 'libphonenumber-js',
    parts: [
      ...inside('min/exports', 'AsYouType.js PhoneNumberMatcher.js findPhoneNumbersInText.js'),
      ...inside('es6', 'AsYouType.js PhoneNumberMatcher.js findPhoneNumbersInText.js legacy'),
      ...inside('es6', 'searchPhoneNumbersInText.js formatIncompletePhoneNumber.js AsYouTypeFormatter.js'),
      ...inside('es6', 'validatePhoneNumberLength.js isPossiblePhoneNumber.js isValidPhoneNumber.js'),
    ],
    names:
      /AsYouType|PhoneNumberMatcher|(find|search)(Phone)?Numbers|formatIncomplete|PhoneNumberLength|is\w+PhoneNumber/,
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
    library: 'react-native-svg',
    on: ['web'],
    parts: ['lib/module/xml.js'],
    names: /\bSvg(Xml|Uri|Ast|From)\w*/,
  },
  {
    // The app draws its own headers and tab bar. The two rules after this one see that it still does.
    library: '@react-navigation/elements',
    on: ['web'],
    parts: [
      ...inside('lib/module', 'Badge.js Button.js PlatformPressable.js'),
      ...inside('lib/module/Header', 'Header.js HeaderBackButton.js HeaderBackground.js HeaderButton.js'),
    ],
    names: /\b(Badge|Button|PlatformPressable|Header(BackButton|Background|Button)?)\b/,
    except: '@react-navigation',
  },
  {
    library: '@react-navigation/bottom-tabs',
    on: ['web'],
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
  {
    library: 'react-native-reanimated',
    on: PHONES,
    parts: [
      ...inside('src/layoutReanimation', 'defaultAnimations web'),
      ...inside(
        'src/layoutReanimation/defaultTransitions',
        'CurvedTransition.ts EntryExitTransition.ts FadingTransition.ts JumpingTransition.ts SequencedTransition.ts',
      ),
      ...inside('src', 'screenTransition animation/decay component/PerformanceMonitor.tsx'),
      ...inside('src', 'common/web ReanimatedModule/js-reanimated'),
    ],
    names:
      /\b((Bounce|Fade|Flip|LightSpeed|Pinwheel|Roll|Rotate|Slide|Stretch|Zoom)(In|Out)|(Curved|EntryExit|Fading|Jumping|Sequenced)Transition|withDecay|PerformanceMonitor)|ScreenTransition/,
  },
  {
    library: 'react-native-sortables',
    on: PHONES,
    parts: ['src/providers/flex', 'src/components/SortableFlex.tsx'],
    names: /\bFlex\b|useFlexLayoutContext/,
  },
  {
    library: 'react-native-keyboard-controller',
    on: PHONES,
    parts: inside('src/components', 'KeyboardChatScrollView KeyboardToolbar'),
    names: /KeyboardChatScrollView|KeyboardToolbar/,
  },
];

const slashed = (file) => file.replaceAll(path.sep, '/');
const isIn = (file, place) => `${slashed(file)}/`.includes(`/node_modules/${place}/`);

for (const { library, parts } of UNUSED) {
  const homes = [__dirname, path.dirname(__dirname)].map((root) => path.join(root, 'node_modules', library));
  const moved = parts.find((part) => !homes.some((home) => existsSync(path.join(home, part))));
  if (moved) throw new Error(`${library} no longer has ${moved}. Update metro-unused.config.js.`);
}

/** Whether `file`, which `importer` asks for, is left out of this platform's bundle. */
function isUnused(file, importer, platform) {
  const rules = UNUSED.filter(({ library, on }) => isIn(file, library) && (!on || on.includes(platform)));
  for (const { library, names, except } of rules) {
    if (isIn(importer, library) || isIn(importer, except)) continue;
    const [name] = names.exec(readFileSync(importer, 'utf8')) ?? [];
    if (name)
      throw new Error(`${importer} uses ${name}, which metro-unused.config.js leaves out of ${library}.`);
  }
  return rules.some(({ library, parts }) => parts.some((part) => isIn(file, `${library}/${part}`)));
}

module.exports = { isUnused };
