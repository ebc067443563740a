export type SurveyRoutes = {
  Survey: { surveyId?: string } | undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends SurveyRoutes {}
  }
}
