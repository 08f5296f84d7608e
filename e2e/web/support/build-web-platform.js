import { execSync } from 'node:child_process';
import path from 'node:path';

export default function buildWebPlatform() {
  const webDirectory = path.join(import.meta.dirname, '../../../web');
  execSync('npm run --silent build -- --logLevel warn', { cwd: webDirectory, stdio: 'inherit' });
}
