import type { NavigatorScreenParams } from '@react-navigation/native';
import type { Assessment } from '../domain/assessments';
import type { IsoDate } from '../domain/dates';
import type { ProposedClass } from '../domain/scanReview';
import type { Photo } from '../services/types';

export type TabParamList = {
  Today: undefined;
  /** `focus` is the date and time of day to bring into view. */
  Timetable: { focus?: { date: IsoDate; minute: number } } | undefined;
  Grades: undefined;
  Exams: { isPast: boolean } | undefined;
  Assistant: undefined;
};

export type PlannerParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `date` is the tapped occurrence, or the default for a new entry. */
  ClassEditor: { id?: string; date?: IsoDate; startMinute?: number };
  ExamEditor: { id?: string; entity?: Assessment['entity'] };
  ResultEditor: { id?: string; semesterId: string };
  Analytics: undefined;
  TargetPlanner: undefined;
  GradingRules: undefined;
  Semesters: undefined;
  SemesterEditor: { id?: string };
  Scan: { hasFailed?: boolean } | undefined;
  ScanCrop: { photo: Photo };
  ScanReview: { proposals: ProposedClass[] };
  ScanRowEditor: { proposals: ProposedClass[]; proposal: ProposedClass };
  Settings: undefined;
  ProfileEditor: undefined;
  Export: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
};

export type SignInParamList = {
  Onboarding: undefined;
  NotificationPrompt: undefined;
  Email: undefined;
  Code: { email: string };
};
