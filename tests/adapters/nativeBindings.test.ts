import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import {
  createSourceFile,
  isInterfaceDeclaration,
  isMethodSignature,
  ScriptTarget,
} from 'typescript';

interface Signature {
  name: string;
  isAsync: boolean;
  parameterNames: string[];
}

const KOTLIN_FUNCTION_PATTERN = /\b(Async)?Function\("(\w+)"\)(?: Coroutine)? \{(?: (.+) ->)?$/gm;

function readModuleFile(directory: string, fileName: string): string {
  const moduleDirectory = path.join('modules', directory);
  const filePath = readdirSync(moduleDirectory, { recursive: true, encoding: 'utf8' }).find(
    (candidate) => path.basename(candidate) === fileName,
  );
  if (filePath === undefined) throw new Error(`${moduleDirectory} has no fileName ${fileName}`);
  return readFileSync(path.join(moduleDirectory, filePath), 'utf8');
}

function listMatches(text: string, pattern: RegExp): string[] {
  return [...new Set(text.match(pattern))].sort();
}

function listKotlinFunctions(source: string): Signature[] {
  return [...source.matchAll(KOTLIN_FUNCTION_PATTERN)].map(([, prefix, name, parameters]) => ({
    name: name ?? '',
    isAsync: prefix === 'Async',
    parameterNames: parameters?.match(/\w+(?=:)/g) ?? [],
  }));
}

function listInterfaceMethods(source: string, interfaceName: string): Signature[] {
  return createSourceFile('binding.ts', source, ScriptTarget.Latest, true)
    .statements.filter(isInterfaceDeclaration)
    .filter((declaration) => declaration.name.text === interfaceName)
    .flatMap((declaration) => declaration.members.filter(isMethodSignature))
    .map((method) => ({
      name: method.name.getText(),
      isAsync: method.type?.getText().startsWith('Promise<') ?? false,
      parameterNames: method.parameters.map((parameter) => parameter.name.getText()),
    }));
}

describe.each([
  ['package-catalog', 'PackageCatalog'],
  ['shell-channel', 'ShellChannel'],
  ['usb-host', 'UsbHost'],
])('%s', (directory, moduleName) => {
  const kotlinSource = readModuleFile(directory, `${moduleName}Module.kt`);
  const bindingSource = readModuleFile(directory, `${moduleName}Module.ts`);
  const bindingEventNames = listInterfaceMethods(bindingSource, `${moduleName}Events`)
    .map(({ name }) => name)
    .sort();

  test('is registered under the name that the ports require', () => {
    const portsSource = readFileSync('src/adapters/createAndroidPorts.ts', 'utf8');

    expect(kotlinSource).toContain(`Name("${moduleName}")`);
    expect(portsSource).toContain(`requireNativeModule<${moduleName}Module>('${moduleName}')`);
  });

  test('defines the functions of its binding, with the same parameters', () => {
    const methods = listInterfaceMethods(bindingSource, `${moduleName}Module`);

    expect(methods).not.toEqual([]);
    expect(listKotlinFunctions(kotlinSource)).toEqual(
      methods.filter(({ name }) => name !== 'addListener'),
    );
  });

  test('declares the events of its binding', () => {
    expect(listMatches(kotlinSource, /(?<=\bEvents\(.*")\w+(?=")/g)).toEqual(bindingEventNames);
  });

  test('sends the events of its binding', () => {
    expect(listMatches(kotlinSource, /(?<=sendEvent\(")\w+/g)).toEqual(bindingEventNames);
  });
});
