// npm runs `prepare` after every install in a checkout too, where there is nothing to build. The build is for
// `npm pack` and installs from git. Plain JavaScript, because tsx may not be installed yet.
import { execFileSync, execSync } from 'node:child_process';
import { existsSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { basename, join } from 'node:path';

const { npm_package_resolved, npm_package_name = '', npm_config_global, ...inherited } = process.env;
// The build is real and local, whatever options the outer npm was given.
const env = { ...inherited, npm_config_dry_run: 'false' };
// The second variable marks the install that npm runs inside a git clone, just before it packs that clone.
const isPacking = npm_package_resolved && !inherited._PACOTE_NO_PREPARE_;

/**
 * With `--global`, that inner install wrongly links the clone into the global folder. npm would unpack through the
 * link and then delete the clone, leaving no command. Making the link also wipes any libraries being unpacked there,
 * which is why package.json bundles them.
 */
function replaceLinkToClone() {
  const target = join(execSync('npm root --global', { encoding: 'utf8' }).trim(), npm_package_name);
  if (!existsSync(target) || realpathSync(target) !== process.cwd()) return;
  unlinkSync(target);
  mkdirSync(target);
}

if (isPacking) {
  if (npm_config_global && basename(process.cwd()).startsWith('git-clone')) replaceLinkToClone();
  for (const step of [['scripts/install.js'], ['--import', 'tsx', 'scripts/buildPackage.ts']]) {
    execFileSync(process.execPath, step, { env, stdio: ['ignore', 2, 2] });
  }
}
