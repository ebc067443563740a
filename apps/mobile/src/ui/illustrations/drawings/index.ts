import { AllDoneDrawing } from './all-done';
import { AppIconDrawing } from './app-icon';
import { ConsentDrawing } from './consent';
import { DataExportDrawing } from './data-export';
import { EmptyInboxDrawing } from './empty-inbox';
import { EmptyLogDrawing } from './empty-log';
import { EmptySearchDrawing } from './empty-search';
import { EmptyTrendsDrawing } from './empty-trends';
import { HealthLinkDrawing } from './health-link';
import { HomeBannerDrawing } from './home-banner';
import { HomeDoneDrawing } from './home-done';
import { IconCalculationDrawing } from './icon-calculation';
import { IconMemoryDrawing } from './icon-memory';
import { IconPegDrawing } from './icon-peg';
import { IconTappingDrawing } from './icon-tapping';
import { IconWalkingDrawing } from './icon-walking';
import { OfflineDrawing } from './offline';
import { ReminderDrawing } from './reminder';
import { SubStudyDrawing } from './sub-study';
import { SurveyDoneDrawing } from './survey-done';
import { TaskCalculationDrawing } from './task-calculation';
import { TaskMemoryDrawing } from './task-memory';
import { TaskPegDrawing } from './task-peg';
import { TaskRetryDrawing } from './task-retry';
import { TaskTappingDrawing } from './task-tapping';
import { TaskWalkingDrawing } from './task-walking';
import { VolunteerDrawing } from './volunteer';
import { WelcomeDrawing } from './welcome';

/** `width` and `height` are the size of each drawing's view box. */
export const DRAWINGS = {
  allDone: { Drawing: AllDoneDrawing, width: 240, height: 170 },
  appIcon: { Drawing: AppIconDrawing, width: 1024, height: 1024 },
  consent: { Drawing: ConsentDrawing, width: 350, height: 200 },
  dataExport: { Drawing: DataExportDrawing, width: 350, height: 150 },
  emptyInbox: { Drawing: EmptyInboxDrawing, width: 240, height: 170 },
  emptyLog: { Drawing: EmptyLogDrawing, width: 240, height: 170 },
  emptySearch: { Drawing: EmptySearchDrawing, width: 240, height: 170 },
  emptyTrends: { Drawing: EmptyTrendsDrawing, width: 240, height: 170 },
  healthLink: { Drawing: HealthLinkDrawing, width: 350, height: 200 },
  homeBanner: { Drawing: HomeBannerDrawing, width: 350, height: 140 },
  homeDone: { Drawing: HomeDoneDrawing, width: 150, height: 104 },
  iconCalculation: { Drawing: IconCalculationDrawing, width: 48, height: 48 },
  iconMemory: { Drawing: IconMemoryDrawing, width: 48, height: 48 },
  iconPeg: { Drawing: IconPegDrawing, width: 48, height: 48 },
  iconTapping: { Drawing: IconTappingDrawing, width: 48, height: 48 },
  iconWalking: { Drawing: IconWalkingDrawing, width: 48, height: 48 },
  offline: { Drawing: OfflineDrawing, width: 240, height: 170 },
  reminder: { Drawing: ReminderDrawing, width: 350, height: 200 },
  subStudy: { Drawing: SubStudyDrawing, width: 350, height: 150 },
  surveyDone: { Drawing: SurveyDoneDrawing, width: 350, height: 200 },
  taskCalculation: { Drawing: TaskCalculationDrawing, width: 350, height: 200 },
  taskMemory: { Drawing: TaskMemoryDrawing, width: 350, height: 200 },
  taskPeg: { Drawing: TaskPegDrawing, width: 350, height: 200 },
  taskRetry: { Drawing: TaskRetryDrawing, width: 240, height: 170 },
  taskTapping: { Drawing: TaskTappingDrawing, width: 350, height: 200 },
  taskWalking: { Drawing: TaskWalkingDrawing, width: 350, height: 200 },
  volunteer: { Drawing: VolunteerDrawing, width: 350, height: 150 },
  welcome: { Drawing: WelcomeDrawing, width: 390, height: 400 },
};
