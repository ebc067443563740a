import { healthSampleSchema, type HealthSample } from '@daymark/contracts';
import { HEALTH_SAMPLE_TYPES, type HealthSampleType } from '@daymark/domain';
import { definePreparedStatement } from '../../database/prepared-statement';
import { DATE_FIELD, listScopeParameters, SCOPE_CONDITION, type ExportTable } from '../export-table';

type HealthRow = Pick<HealthSample, 'date' | 'type' | 'value' | 'source'>;

const VALUE_DESCRIPTIONS: Record<HealthSampleType, string> = {
  sleepMinutes: 'minutes asleep in the night that ends on the date',
  steps: 'daily total',
  bodyTempC: 'daily maximum in °C',
  vitaminDIntakeMcg: 'daily total in micrograms',
  vitaminDngml: 'blood level in ng/mL, typed in from a lab result',
};

const selectHealthValues = definePreparedStatement<HealthRow>(
  'export-health-values',
  `select date, type, value, source
   from (
     select distinct on (date, type) date, type, value, source, is_deleted
     from health_samples where ${SCOPE_CONDITION} order by date, type, sequence desc
   ) as newest
   where not is_deleted order by date, type`,
);

export const HEALTH_VALUES_TABLE: ExportTable<HealthRow> = {
  name: 'health_values',
  description: 'One row per date and type, with the newest value. A date without data has no row.',
  key: ['date', 'type'],
  readRows: (scope) => selectHealthValues(scope.snapshot, listScopeParameters(scope)),
  fields: [
    DATE_FIELD,
    { name: 'type', type: 'string', description: 'The measure', values: HEALTH_SAMPLE_TYPES, read: (row) => row.type },
    {
      name: 'value',
      type: 'number',
      description: HEALTH_SAMPLE_TYPES.map((type) => `${type}: ${VALUE_DESCRIPTIONS[type]}`).join('; '),
      read: (row) => row.value,
    },
    {
      name: 'source',
      type: 'string',
      description: 'Where the value came from',
      values: healthSampleSchema.shape.source.options,
      read: (row) => row.source,
    },
  ],
};
