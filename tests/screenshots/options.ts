import { parseArgs } from 'node:util';
import { listFeatures } from './scenario';
import { VARIANTS, type Variant } from './variants';

export type Options = {
  features: string[];
  scenarioPattern: RegExp;
  variants: Variant[];
  shouldExport: boolean;
  shouldCapture: boolean;
};

const VARIANT_NAMES = VARIANTS.map(({ name }) => name);

const USAGE = `Usage: npm run screenshots -- [options]

  --feature <names>     only these scenario files, separated by commas
  --scenario <pattern>  only scenarios whose "<route> <state>" matches this regular expression
  --variant <names>     only these of ${VARIANT_NAMES.join(',')}
  --export-only         build the preview and stop
  --skip-export         reuse the last build of the preview`;

function selectNames(option: string, list: string | undefined, knownNames: string[]): string[] {
  const names = list?.split(',') ?? knownNames;
  const unknownName = names.find((name) => !knownNames.includes(name));
  if (unknownName === undefined) return names;
  throw new Error(`--${option} must be among ${knownNames.join(',')}; received "${unknownName}"`);
}

/** Prints the usage and exits if the arguments are invalid. */
export function parseOptions(): Options {
  try {
    const { values } = parseArgs({
      options: {
        feature: { type: 'string' },
        scenario: { type: 'string', default: '' },
        variant: { type: 'string' },
        'export-only': { type: 'boolean' },
        'skip-export': { type: 'boolean' },
        help: { type: 'boolean' },
      },
    });
    if (values.help) {
      console.log(USAGE);
      process.exit(0);
    }
    const variantNames = selectNames('variant', values.variant, VARIANT_NAMES);
    return {
      features: selectNames('feature', values.feature, listFeatures()),
      scenarioPattern: new RegExp(values.scenario, 'i'),
      variants: VARIANTS.filter(({ name }) => variantNames.includes(name)),
      shouldExport: !values['skip-export'],
      shouldCapture: !values['export-only'],
    };
  } catch (error) {
    console.error(`${(error as Error).message}\n\n${USAGE}`);
    process.exit(2);
  }
}
