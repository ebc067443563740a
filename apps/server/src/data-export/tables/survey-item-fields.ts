import {
  MAXIMUM_SLIDER_VALUE,
  type SurveyAnswer,
  type SurveyAnswers,
  type SurveyDefinition,
  type SurveyItem,
} from '@daymark/domain';
import { MISSING, type Cell, type Field } from '../export-table';

export type AnsweredRow = { definitionVersion: number; answers: SurveyAnswers };

/** What one version says about a column. `optionId` is set for an option of a `multiChoice` item. */
type Variable = Omit<Field<never>, 'read'> & { item: SurveyItem; optionId?: string };

/** The variables of one column, by survey version in ascending order. */
type Column = Map<number, Variable>;

function listVariables(item: SurveyItem): Variable[] {
  const variable = { item, name: item.id, description: item.msOnly ? `${item.text} (MS only)` : item.text };
  switch (item.type) {
    case 'slider': {
      const scale = `0 (${item.minimumLabel}) to ${MAXIMUM_SLIDER_VALUE} (${item.maximumLabel})`;
      return [{ ...variable, type: 'integer', description: `${variable.description} ${scale}` }];
    }
    case 'yesno':
      return [{ ...variable, type: 'boolean' }];
    case 'choice': {
      const labels = item.options.map(({ id, text }) => `${id}: ${text}`).join('; ');
      const values = item.options.map(({ id }) => id);
      return [{ ...variable, type: 'string', description: `${variable.description} ${labels}`, values }];
    }
    case 'multiChoice':
      return item.options.map(({ id, text }) => ({
        item,
        optionId: id,
        name: `${item.id}.${id}`,
        type: 'boolean',
        description: `${variable.description} ${text}`,
      }));
    case 'text':
      return [];
  }
}

function readAnswer({ item, optionId }: Variable, answers: SurveyAnswers): Cell {
  if (!Object.hasOwn(answers, item.id)) return item.msOnly ? MISSING.hidden : MISSING.skipped;
  const answer: SurveyAnswer = answers[item.id] ?? MISSING.skipped;
  return Array.isArray(answer) ? answer.some((selectedId) => selectedId === optionId) : answer;
}

/** Names each wording with the version that introduced it, unless there is only one. */
function describeColumn(column: Column): string {
  const wordings = [...column].filter(
    ([, { description }], index, entries) => description !== entries[index - 1]?.[1].description,
  );
  return wordings
    .map(([version, { description }]) =>
      wordings.length > 1 ? `From version ${version}: ${description}` : description,
    )
    .join(' / ');
}

function toField(column: Column, name: string): Field<AnsweredRow> {
  const variables = [...column.values()];
  const values = [...new Set(variables.flatMap((variable) => variable.values ?? []))];
  return {
    name,
    type: variables[0]!.type,
    description: describeColumn(column),
    ...(values.length > 0 && { values }),
    read({ definitionVersion, answers }) {
      const variable = column.get(definitionVersion);
      return variable ? readAnswer(variable, answers) : MISSING.notInVersion;
    },
  };
}

/**
 * Returns a field for each coded item in any of `versions`, which are in ascending order. An item whose type changed,
 * or whose id is in `reservedNames`, gets a new column with the suffix `.v<version>`.
 */
export function listItemFields(versions: SurveyDefinition[], reservedNames: string[]): Field<AnsweredRow>[] {
  const columnsByKey = new Map<string, { name: string; column: Column }>();
  const usedNames = new Set(reservedNames);
  for (const { version, items } of versions) {
    for (const variable of items.flatMap(listVariables)) {
      const key = `${variable.name}/${variable.type}`;
      const name = usedNames.has(variable.name) ? `${variable.name}.v${version}` : variable.name;
      const entry = columnsByKey.get(key) ?? { name, column: new Map() };
      entry.column.set(version, variable);
      columnsByKey.set(key, entry);
      usedNames.add(entry.name);
    }
  }
  return [...columnsByKey.values()].map(({ name, column }) => toField(column, name));
}
