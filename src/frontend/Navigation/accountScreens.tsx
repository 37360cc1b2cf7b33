import {DeletionReceiptScreen} from '../screens/Deletion/DeletionReceiptScreen';
import {FeedbackScreen} from '../screens/Feedback/FeedbackScreen';
import {MyDataScreen} from '../screens/MyData/MyDataScreen';
import {PrivacyScreen} from '../screens/Privacy/PrivacyScreen';
import {ChangePasswordScreen} from '../screens/SignIn/ChangePasswordScreen';
import {NewRecoveryCodeScreen} from '../screens/SignIn/NewRecoveryCodeScreen';
import {RecoverScreen} from '../screens/SignIn/RecoverScreen';
import {RecoveryCodeScreen} from '../screens/SignIn/RecoveryCodeScreen';
import {RegisterScreen} from '../screens/SignIn/RegisterScreen';
import {SignInScreen} from '../screens/SignIn/SignInScreen';
import {Stack} from './stack';

export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="Register" component={RegisterScreen} />
    <Stack.Screen name="Recover" component={RecoverScreen} />
    <Stack.Screen name="RecoveryCode" component={RecoveryCodeScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="NewRecoveryCode" component={NewRecoveryCodeScreen} />
    <Stack.Screen name="MyData" component={MyDataScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="DeletionReceipt" component={DeletionReceiptScreen} />
    <Stack.Screen name="Feedback" component={FeedbackScreen} />
  </Stack.Group>
);
