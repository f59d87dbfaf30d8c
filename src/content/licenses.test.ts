import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { dependencies } from '../../package.json';
import { FONT_LICENSES, LIBRARY_LICENSES } from './licenses';

/** Every licence file of a package, including those in a `licenses` directory. */
function readLicenseFiles(packageName: string): string[] {
  const directory = join('node_modules', packageName);
  return readdirSync(directory, { withFileTypes: true })
    .filter(({ name }) => /^licen[cs]e/i.test(name))
    .flatMap((entry) => {
      const path = join(directory, entry.name);
      return entry.isDirectory() ? readdirSync(path).map((name) => join(path, name)) : [path];
    })
    .map((path) => readFileSync(path, 'utf8'));
}

test('lists exactly the runtime dependencies', () => {
  const listedPackages = LIBRARY_LICENSES.notices.flatMap(({ packages }) => packages);

  expect(listedPackages.sort()).toEqual(Object.keys(dependencies).sort());
});

test('lists a package under the MIT License only if it declares that licence', () => {
  const otherPackages = Object.keys(dependencies).filter((name) => {
    const { license } = JSON.parse(readFileSync(`node_modules/${name}/package.json`, 'utf8'));
    return !license.startsWith('MIT');
  });

  expect(otherPackages).toEqual([]);
});

test('quotes each copyright from the licence files of its packages', () => {
  const notices = [...FONT_LICENSES.notices, ...LIBRARY_LICENSES.notices];

  const mismatches = notices.flatMap(({ packages, copyrights }) =>
    packages.filter((name) => {
      const text = readLicenseFiles(name).join('\n');
      return text !== '' && !copyrights.every((copyright) => text.includes(copyright));
    }),
  );

  expect(mismatches).toEqual([]);
});
