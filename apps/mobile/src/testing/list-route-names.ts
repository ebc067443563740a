import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';

const MOBILE_SOURCE = 'apps/mobile/src';

/** The app can navigate only to the keys of its `type <Name>Routes = { ... }` declarations. */
export function listRouteNames(): string[] {
  return (readdirSync(MOBILE_SOURCE, { recursive: true }) as string[])
    .filter((filePath) => /(routes\.ts|navigator\.tsx)$/.test(filePath))
    .map((filePath) => path.join(MOBILE_SOURCE, filePath))
    .map((filePath) => ts.createSourceFile(filePath, readFileSync(filePath, 'utf8'), ts.ScriptTarget.Latest, true))
    .flatMap(({ statements }) => statements.filter(ts.isTypeAliasDeclaration))
    .flatMap(({ name, type }) => (name.text.endsWith('Routes') && ts.isTypeLiteralNode(type) ? [...type.members] : []))
    .map(({ name }) => name!.getText());
}
