import { createNativeStackNavigator } from '@react-navigation/native-stack';

import * as adminScreens from './screens/admin';
import * as riderScreens from './screens/rider';
import * as settingsScreens from './screens/settings';
import * as supervisorScreens from './screens/supervisor';
import { needsGovernorate, useUser } from './state/user';

const Stack = createNativeStackNavigator();

const forRiders = { ...riderScreens, ...settingsScreens };
const forSupervisors = { ...forRiders, ...supervisorScreens };

const { SupervisorHome } = supervisorScreens;

// Each stack opens on its first screen.
const STACKS = {
  newRider: { GovernoratePicker: settingsScreens.GovernoratePicker },
  rider: { Home: riderScreens.Home, ...forRiders },
  supervisor: { SupervisorHome, ...forSupervisors },
  admin: { SupervisorHome, ...forSupervisors, ...adminScreens },
};

const ScreenStack = () => {
  const user = useUser();
  const stackName = needsGovernorate(user) ? 'newRider' : user.role;

  // A new navigationKey closes every open screen, so a change of role starts at the new home.
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Group navigationKey={stackName}>
        {Object.entries(STACKS[stackName]).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Group>
    </Stack.Navigator>
  );
};

export default ScreenStack;
