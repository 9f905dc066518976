import { BoardScreen } from '../../screens/board/BoardScreen';
import { CreateGroupScreen } from '../../screens/createGroup/CreateGroupScreen';
import { GroupSettingsScreen } from '../../screens/groupSettings/GroupSettingsScreen';
import { HomeScreen } from '../../screens/home/HomeScreen';
import { InviteScreen } from '../../screens/invite/InviteScreen';
import { JoinScreen } from '../../screens/join/JoinScreen';
import { ScannerScreen } from '../../screens/join/ScannerScreen';

export const groupRoutes = {
  Home: { component: HomeScreen },
  CreateGroup: { component: CreateGroupScreen },
  Board: { component: BoardScreen },
  Invite: { component: InviteScreen },
  Join: { component: JoinScreen },
  Scanner: { component: ScannerScreen },
  GroupSettings: { component: GroupSettingsScreen },
};
