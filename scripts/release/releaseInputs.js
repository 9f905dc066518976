const fs = require('node:fs');
const path = require('node:path');

const TEXT_MANIFEST_PATH = path.join(__dirname, '../../assets/texts/manifest.json');

/** Lists the sources that the last text build could not reach. */
function readMissingTextFiles() {
  if (!fs.existsSync(TEXT_MANIFEST_PATH)) return ['assets/texts/manifest.json'];
  return JSON.parse(fs.readFileSync(TEXT_MANIFEST_PATH, 'utf8')).missingFiles;
}

function assertHttpsUrl(variableName, url) {
  if (!url?.startsWith('https://') || !URL.canParse(url)) {
    throw new Error(
      `A release build needs an https address in ${variableName}; got "${url ?? ''}".`,
    );
  }
}

function assertReleaseInputs({ apiUrl, publicUrl, missingTextFiles }) {
  assertHttpsUrl('EXPO_PUBLIC_API_URL', apiUrl);
  assertHttpsUrl('PUBLIC_URL', publicUrl);
  if (missingTextFiles.length > 0) {
    throw new Error(
      `A release build needs every text source; missing: ${missingTextFiles.join(', ')}. Run "npm run build:texts -- --require-all-sources".`,
    );
  }
}

module.exports = { assertReleaseInputs, readMissingTextFiles };
