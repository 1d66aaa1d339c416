/** Exports the release for iOS and Android, and checks that nothing from dev/ is in it. */
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { exitWithMessage, expoEnvironment, rootDirectory, runOrExit } from './environment';

const MAX_BYTECODE_BYTES = 10_000_000;

const frontendDirectory = path.join(rootDirectory, 'frontend');
// Hermes's compiler has no build for Linux on Arm.
const hasBytecode = !(process.platform === 'linux' && process.arch === 'arm64');
const options = `--platform ios --platform android --source-maps ${hasBytecode ? '' : '--no-bytecode'}`;
runOrExit(`expo export ${options} > /dev/null`, frontendDirectory, expoEnvironment);

for (const platform of ['ios', 'android']) {
  const directory = path.join(frontendDirectory, 'dist/_expo/static/js', platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  const mapFile = path.join(
    directory,
    mapName ?? exitWithMessage(`No source map in ${directory}.`),
  );
  const { sources } = JSON.parse(readFileSync(mapFile, 'utf8')) as { sources: string[] };
  const devSources = sources.filter((source) =>
    /^(\/|\.\.\/)*(dev|frontend\/testing)\//.test(source),
  );
  const byteCount = statSync(mapFile.replace(/\.map$/, '')).size;
  console.log(`${platform}: ${sources.length} modules, ${(byteCount / 1e6).toFixed(1)} MB`);
  if (devSources.length > 0) exitWithMessage(`The ${platform} bundle includes ${devSources}.`);
  if (hasBytecode && byteCount > MAX_BYTECODE_BYTES) {
    exitWithMessage(`The ${platform} bytecode is ${byteCount} bytes, over ${MAX_BYTECODE_BYTES}.`);
  }
}
