import {StatusBar} from 'react-native';
import {Layer} from './src/components/common/Layer';
import {AppContainer} from './src/containers/AppContainer';
import {StoreContainer} from './src/containers/StoreContainer';
import {AppProviders} from './src/contexts/AppProviders';
import {AppNavigator} from './src/navigation/AppNavigator';
import type {PlatformServices} from './src/platform';
import {layout} from './src/styles/layout';

export function App({platformServices}: {platformServices: PlatformServices}) {
  return (
    <AppProviders platform={platformServices}>
      <StatusBar barStyle="light-content" />
      <Layer isRoot style={layout.fill}>
        <StoreContainer>
          <AppContainer>
            <AppNavigator />
          </AppContainer>
        </StoreContainer>
      </Layer>
    </AppProviders>
  );
}
