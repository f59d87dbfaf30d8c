import { listBundleProblems, readBundles } from './support/bundles';

const bundles = readBundles();
for (const { platform, bytecodeSize, assetSize } of bundles) {
  console.log(`${platform}: ${bytecodeSize} bytes of bytecode, ${assetSize} bytes of assets`);
}
const problems = bundles.flatMap(listBundleProblems);
problems.forEach((problem) => console.error(problem));
process.exitCode = problems.length > 0 ? 1 : 0;
