import { EVERYONE } from '@dalguji/core/roles.js';
import { ArriveScreen } from './ArriveScreen.js';
import { CloseRoundScreen } from './CloseRoundScreen.js';
import { DeliveredScreen } from './DeliveredScreen.js';
import { LoadingSheetScreen } from './LoadingSheetScreen.js';
import { RoundScreen } from './RoundScreen.js';
import { RoundStopsScreen } from './RoundStopsScreen.js';

export const screens = [
  { name: 'LoadingSheet', component: LoadingSheetScreen, roles: EVERYONE },
  { name: 'Round', component: RoundScreen, roles: EVERYONE },
  { name: 'RoundStops', component: RoundStopsScreen, roles: EVERYONE },
  { name: 'Arrive', component: ArriveScreen, roles: EVERYONE },
  { name: 'Delivered', component: DeliveredScreen, roles: EVERYONE },
  { name: 'CloseRound', component: CloseRoundScreen, roles: EVERYONE },
];
