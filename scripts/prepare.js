// npm runs `prepare` after every install in a checkout too, where there is nothing to build. It sets this variable
// only when it is turning the folder into a package: for `npm pack`, or for an install from git.
import { execFileSync } from 'node:child_process';

if (process.env.npm_package_resolved) {
  execFileSync(process.execPath, ['--import', 'tsx', 'scripts/buildPackage.ts'], { stdio: ['ignore', 2, 2] });
}
