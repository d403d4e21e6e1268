import {ExpertDetailScreen} from '@/screens/ExpertDetailScreen';
import {ExpertEditorScreen} from '@/screens/ExpertEditorScreen';
import {ExpertsScreen} from '@/screens/ExpertsScreen';
import {ModerationCaseScreen} from '@/screens/ModerationCaseScreen';
import {ModerationScreen} from '@/screens/ModerationScreen';
import {ReportScreen} from '@/screens/ReportScreen';
import {TownHallEditorScreen} from '@/screens/TownHallEditorScreen';

import type {ScreenDefinition} from '../screenDefinition';

export const communityScreens: ScreenDefinition[] = [
  {name: 'Experts', component: ExpertsScreen},
  {name: 'ExpertDetail', component: ExpertDetailScreen},
  {name: 'Report', component: ReportScreen},
  {name: 'Moderation', component: ModerationScreen},
  {name: 'ModerationCase', component: ModerationCaseScreen},
  {name: 'ExpertEditor', component: ExpertEditorScreen},
  {name: 'TownHallEditor', component: TownHallEditorScreen},
];
