import { listKotlinFiles, type AndroidProject } from './androidProject';

export interface KotlinClass {
  name: string;
  qualifiedName: string;
  isAbstract: boolean;
  /** The nearest superclass that the app does not declare, or ''. */
  externalSuperclass: string;
}

// A top-level class header, up to its body or the end of its declaration.
const CLASS_HEADER = /^((?:\w+ )*)class (\w+)([^]*?)(?: \{$|\n\n|\n(?![^]))/gm;
const SUPERCLASS_CALL = / :\s+(?:\w+,\s+)*(\w+)\(/;

export function listKotlinClasses(project: AndroidProject): KotlinClass[] {
  const headers = listKotlinFiles(project).flatMap(([, code]) =>
    Array.from(code.matchAll(CLASS_HEADER), ([, modifiers, name, rest]) => ({
      name,
      qualifiedName: `${code.match(/^package (\S+)/m)[1]}.${name}`,
      isAbstract: /abstract|sealed/.test(modifiers),
      superclass: rest.match(SUPERCLASS_CALL)?.[1] ?? '',
    })),
  );

  function findExternalClass(name: string): string {
    const header = headers.find(candidate => candidate.name === name);
    return header ? findExternalClass(header.superclass) : name;
  }

  return headers.map(({ superclass, ...header }) => ({
    ...header,
    externalSuperclass: findExternalClass(superclass),
  }));
}
