// Over half of libphonenumber-js's data says how each country groups digits for display. The app only reads and
// checks numbers, so this Babel plugin bundles every country's plan without that part.
const { isIn } = require('./places');

const FORMATS = 4;

function withoutFormats(metadata) {
  const trimmed = (plans) =>
    Object.fromEntries(Object.entries(plans).map(([code, plan]) => [code, plan.toSpliced(FORMATS, 1, 0)]));
  return {
    ...metadata,
    countries: trimmed(metadata.countries),
    nonGeographic: trimmed(metadata.nonGeographic),
  };
}

module.exports = ({ types }) => ({
  name: 'phone-plans',
  visitor: {
    ExportDefaultDeclaration({ node }, { filename }) {
      if (!isIn(filename, 'libphonenumber-js/metadata.min.json.js')) return;
      node.declaration = types.valueToNode(withoutFormats(require(filename.replace(/\.js$/, ''))));
    },
  },
});
module.exports.withoutFormats = withoutFormats;
