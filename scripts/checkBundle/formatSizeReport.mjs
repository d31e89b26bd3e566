const LISTED_PACKAGE_COUNT = 15;
const PACKAGE_NAME =
  /(?<=node_modules\/)(@[^/]+\/)?[^/]+(?!.*node_modules)|^src\/[^/]+/;

function formatSize(size) {
  return `${Math.round(size / 1024)} KiB`;
}

function sumSizes(modules) {
  return modules.reduce((total, { size }) => total + size, 0);
}

function listLargestPackages(modules) {
  const sizes = new Map();
  for (const { path, size } of modules) {
    const name = path.match(PACKAGE_NAME)?.[0] ?? path;
    sizes.set(name, (sizes.get(name) ?? 0) + size);
  }
  return [...sizes].sort((a, b) => b[1] - a[1]).slice(0, LISTED_PACKAGE_COUNT);
}

export function formatSizeReport({ modules }, bytecodeSize, evaluatedModules) {
  const totalSize = sumSizes(modules);
  const evaluatedSize = sumSizes(evaluatedModules);
  const percentage = Math.round((100 * evaluatedSize) / totalSize);
  return [
    `Bundle: ${modules.length} modules, ${formatSize(totalSize)} of unminified JavaScript, ${formatSize(bytecodeSize)} of bytecode`,
    `Opening Search evaluates ${evaluatedModules.length} modules, ${formatSize(evaluatedSize)} (${percentage}%):`,
    ...listLargestPackages(evaluatedModules).map(
      ([name, size]) => `${formatSize(size).padStart(10)}  ${name}`,
    ),
  ].join('\n');
}
