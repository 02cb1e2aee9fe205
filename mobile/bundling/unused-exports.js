// Metro bundles all that a library's index exports. This Babel plugin takes the names below out of the indexes, so
// their files are bundled only if something else imports them. The build stops if any bundled file asks for one.
const { statSync } = require('node:fs');
const path = require('node:path');
const { isIn } = require('./places');

/** `stars` are the sources of `export *` lines that hold only such names. */
const UNUSED = {
  'react-native-reanimated': {
    names: [
      /^(Bounce|Fade|Flip|LightSpeed|Pinwheel|Roll|Rotate|Slide|Stretch|Zoom)(In|Out)/,
      /^(Curved|EntryExit|Fading|Jumping|Linear|Sequenced|(start|finish)?Screen)Transition$/,
      /^(Layout|PerformanceMonitor|interpolateColor|Extrapolate)$/,
      /^(with(Clamp|Decay|Repeat)|useAnimated(Keyboard|Sensor))$/,
    ],
    stars: ['./defaultAnimations', './defaultTransitions'],
  },
  'react-native-gesture-handler': {
    names: [
      /^(Touchable|DrawerLayout)|^(Raw|Base|Rect|Borderless|PureNative)Button$/,
      /^(Tap|ForceTouch|LongPress|Pan|Pinch|Rotation|Fling|NativeView)GestureHandler$/,
      /^(Swipeable|Pressable|ScrollView|FlatList|RefreshControl|Switch|Text|TextInput|createNativeWrapper)$/,
    ],
  },
  'react-native-keyboard-controller': { names: [/KeyboardChatScrollView|KeyboardToolbar/] },
  'libphonenumber-js': {
    names: [
      /^(find|search|validate|is(Valid|Possible)|formatIncomplete|AsYouType|PhoneNumberMatcher|DIGIT_)/,
    ],
  },
};

const isUnused = (library, name) => UNUSED[library]?.names.some((pattern) => pattern.test(name));
const isIndex = (file) =>
  /^index\b/.test(path.basename(file)) || statSync(file, { throwIfNoEntry: false })?.isDirectory();
const isValue = (node) => node.importKind !== 'type' && node.exportKind !== 'type';

function trim(program, library) {
  for (const line of program.get('body')) {
    if (line.isExportAllDeclaration()) {
      if (UNUSED[library].stars?.includes(line.node.source.value.replace(/\/index\.js$/, ''))) line.remove();
    } else if (line.isExportNamedDeclaration() && line.node.source) {
      line.node.specifiers = line.node.specifiers.filter(({ exported }) => !isUnused(library, exported.name));
      if (line.node.specifiers.length === 0) line.remove();
    }
  }
}

/** The names that a line takes from another file. Where it takes them all, any word of `code` may be one. */
function namesTaken({ specifiers = [] }, code) {
  if (specifiers.some(({ type }) => type === 'ImportNamespaceSpecifier')) return code.match(/\w+/g);
  return specifiers
    .filter((specifier) => isValue(specifier) && /^(Import|Export)Specifier$/.test(specifier.type))
    .map(({ imported, local }) => (imported ?? local).name);
}

function refuse(library, names) {
  const name = names.find((taken) => isUnused(library, taken));
  if (name) throw new Error(`${name} is left out of ${library} by bundling/unused-exports.js.`);
}

module.exports = () => ({
  name: 'unused-exports',
  visitor: {
    Program(program, { filename, file }) {
      const home = Object.keys(UNUSED).find((library) => isIn(filename, library));
      if (home && isIndex(filename)) trim(program, home);

      for (const line of program.node.body.filter((node) => node.source && isValue(node))) {
        const source = line.source.value;
        const fromOwnIndex = home && source.startsWith('.') && isIndex(path.join(filename, '..', source));
        refuse(fromOwnIndex ? home : source.split('/')[0], namesTaken(line, file.code));
      }
    },
    CallExpression({ node: { callee, arguments: given, loc } }, { file }) {
      // Babel turns imports into calls too, and those have no place in the source.
      const loads = loc && (callee.name === 'require' || callee.type === 'Import');
      if (loads && Object.hasOwn(UNUSED, given[0]?.value)) refuse(given[0].value, file.code.match(/\w+/g));
    },
  },
});
