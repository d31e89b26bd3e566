import { listKotlinFiles, type Rule } from './androidProject';
import { listKotlinClasses } from './kotlinClasses';

const PENDING_INTENT_CALL =
  /PendingIntent\s*\.get(?:Activity|Activities|Broadcast|Service|ForegroundService)\(/g;
const MUTABILITY_FLAG = /FLAG_(IM)?MUTABLE/;

function readArguments(code: string, startIndex: number): string {
  let endIndex = startIndex;
  for (let depth = 1; depth > 0 && endIndex < code.length; endIndex += 1) {
    depth += Number(code[endIndex] === '(') - Number(code[endIndex] === ')');
  }
  return code.slice(startIndex, endIndex);
}

/** Follows the `val` declarations of the same file that `expression` names. */
function hasMutabilityFlag(expression: string, code: string): boolean {
  const declarations = code.matchAll(/\bval (\w+)(?:: Int)? =\s*(.+)/g);
  return (
    MUTABILITY_FLAG.test(expression) ||
    Array.from(declarations).some(
      ([declaration, name, value]) =>
        new RegExp(`\\b${name}\\b`).test(expression) &&
        hasMutabilityFlag(value, code.replace(declaration, '')),
    )
  );
}

export const findPendingIntentsWithoutMutability: Rule = project =>
  listKotlinFiles(project).flatMap(([filePath, code]) =>
    Array.from(code.matchAll(PENDING_INTENT_CALL))
      .filter(call => {
        const args = readArguments(code, call.index + call[0].length);
        return !hasMutabilityFlag(args, code);
      })
      .map(([call]) => `${filePath}: ${call}`),
  );

export const findUnregisteredModules: Rule = project => {
  const classes = listKotlinClasses(project);
  const [, packageCode] = listKotlinFiles(project).find(([filePath]) =>
    filePath.endsWith('/PerchPackage.kt'),
  );
  const registrations = packageCode.replace(/^import .*/gm, '');
  return project.specs
    .flatMap(spec => spec.match(/(?<=getEnforcing<Spec>\(\s*')\w+/) ?? [])
    .filter(moduleName => {
      const implementation = classes.find(
        candidate => candidate.externalSuperclass === `Native${moduleName}Spec`,
      );
      return (
        !implementation ||
        !new RegExp(`\\b${implementation.name}\\b`).test(registrations)
      );
    });
};
