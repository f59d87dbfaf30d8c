import { listBundleProblems, readBundles } from './support/bundles';

const bundles = readBundles();
for (const { platform, bytecodeSize, assetSize } of bundles) {
  const bytecode =
    bytecodeSize === null ? 'no bytecode to check' : `${bytecodeSize} bytes of bytecode`;
  console.log(`${platform}: ${bytecode}, ${assetSize} bytes of assets`);
}
const problems = bundles.flatMap(listBundleProblems);
problems.forEach((problem) => console.error(problem));
process.exitCode = problems.length > 0 ? 1 : 0;
