import {BlockedPeopleScreen} from '../screens/BlockedPeople/BlockedPeopleScreen';
import {AddFriendScreen} from '../screens/Friends/AddFriendScreen';
import {NewReportScreen} from '../screens/Reports/NewReportScreen';
import {Stack} from './stack';

export const socialScreens = (
  <Stack.Group>
    <Stack.Screen name="AddFriend" component={AddFriendScreen} />
    <Stack.Screen name="NewReport" component={NewReportScreen} />
    <Stack.Screen name="BlockedPeople" component={BlockedPeopleScreen} />
  </Stack.Group>
);
