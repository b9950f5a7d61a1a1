// deploy/nginx/rates.conf, moved to loopback ports and a temporary folder.
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { freePort } from '../support/ports';
import { programs } from '../support/programs';
import { temporaryFolder } from '../support/testBackend';

const SITE = new URL('../../../deploy/nginx/rates.conf', import.meta.url);
const CERTIFICATE_REQUEST =
  'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -keyout privkey.pem -out fullchain.pem -subj /CN=rates -addext subjectAltName=IP:127.0.0.1';

export async function prepareSite(backendUrl) {
  const folder = temporaryFolder();
  // Started by root, nginx's workers run as nobody.
  chmodSync(folder, 0o755);
  const options = { cwd: folder, stdio: 'pipe' };
  execFileSync('openssl', CERTIFICATE_REQUEST.split(' '), options);

  const [plainPort, tlsPort] = await Promise.all([freePort(), freePort()]);
  const site = readFileSync(SITE, 'utf8')
    .replace('127.0.0.1:8000', new URL(backendUrl).host)
    .replace('listen 80', `listen 127.0.0.1:${plainPort}`)
    .replace('listen 443', `listen 127.0.0.1:${tlsPort}`)
    .replaceAll(/\/etc\/ssl\/rates|\/var\/lib\/nginx/g, folder);
  expect(site).not.toMatch(/^\s*listen (?!127\.0\.0\.1:)/m);
  const scratch = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi']
    .map(name => `${name}_temp_path ${name};`)
    .join('\n');
  writeFileSync(
    join(folder, 'nginx.conf'),
    `daemon off; pid nginx.pid; events {}
http { access_log off; ${scratch}\n${site} }`,
  );

  return {
    args: ['-e', 'stderr', '-p', folder, '-c', 'nginx.conf'],
    ca: readFileSync(join(folder, 'fullchain.pem')),
    plainUrl: `http://127.0.0.1:${plainPort}`,
    url: `https://127.0.0.1:${tlsPort}`,
  };
}

export async function startNginx(backendUrl) {
  const site = await prepareSite(backendUrl);
  const nginx = spawn(programs.nginx, site.args, { stdio: 'inherit' });
  const exited = once(nginx, 'exit');
  onTestFinished(async () => {
    nginx.kill();
    await exited;
  });
  const answer = () => fetch(site.plainUrl, { redirect: 'manual' });
  await expect.poll(answer).toHaveProperty('status', 301);
  return site;
}
