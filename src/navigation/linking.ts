import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import type { PlannerParamList } from './types';

export const linking: LinkingOptions<PlannerParamList> = {
  prefixes: ['lusoma://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Today: 'today',
          Timetable: 'timetable',
          Grades: 'grades',
          Exams: 'exams',
          Assistant: 'assistant'
        }
      },
      ExamEditor: 'exams/:id',
      Scan: 'scan',
      Settings: 'settings'
    }
  },
  // Any app can send a link, so its query string never becomes screen params.
  getStateFromPath: (path, config) => getStateFromPath(path.replace(/\?.*/, ''), config)
};
