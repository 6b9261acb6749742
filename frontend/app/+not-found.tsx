import type { ReactElement } from 'react';
import NotFoundState from '../components/layout/NotFoundState';
import StandaloneScreen from '../components/layout/StandaloneScreen';

export default function UnknownRouteScreen(): ReactElement {
  return (
    <StandaloneScreen>
      <NotFoundState />
    </StandaloneScreen>
  );
}
