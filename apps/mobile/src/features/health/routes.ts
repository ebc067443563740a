import type { LocalDate } from '@daymark/domain';

export type HealthRoutes = {
  Health: undefined;
  /** `date` identifies the result to edit. */
  LabResult: { date: LocalDate } | undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends HealthRoutes {}
  }
}
