import {StatusBar} from 'react-native';
import {AppErrorBoundary} from './src/components/common/AppErrorBoundary';
import {Layer} from './src/components/common/Layer';
import {AppContainer} from './src/containers/AppContainer';
import {AppLockContainer} from './src/containers/AppLockContainer';
import {AttachmentContainer} from './src/containers/AttachmentContainer';
import {StoreContainer} from './src/containers/StoreContainer';
import {AppProviders} from './src/contexts/AppProviders';
import {AppNavigator} from './src/navigation/AppNavigator';
import type {PlatformServices} from './src/platform';
import {layout} from './src/styles/layout';

interface AppProps {
  platformServices: PlatformServices;
  /** Called when the first screen, or a startup error, has rendered. */
  onReady?(): void;
}

export function App({platformServices, onReady}: AppProps) {
  return (
    <AppProviders platform={platformServices}>
      <StatusBar barStyle="light-content" />
      <AppErrorBoundary onError={onReady}>
        <StoreContainer onFailure={onReady}>
          <AppLockContainer>
            <Layer isRoot style={layout.fill}>
              <AppContainer onReady={onReady}>
                <AttachmentContainer>
                  <AppNavigator />
                </AttachmentContainer>
              </AppContainer>
            </Layer>
          </AppLockContainer>
        </StoreContainer>
      </AppErrorBoundary>
    </AppProviders>
  );
}
