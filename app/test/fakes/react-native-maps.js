import { createElement, useEffect } from 'react';
import { View } from 'react-native';

const state = { tilesLoad: true };

/** With no signal, or a key that Google refuses, the map stays grey and reports nothing. */
export const setTilesLoad = (tilesLoad) => Object.assign(state, { tilesLoad });
export const resetFake = () => setTilesLoad(true);

export default function MapView({ onMapLoaded, children }) {
  useEffect(() => {
    if (state.tilesLoad) onMapLoaded();
  }, [onMapLoaded]);
  return createElement(View, { testID: 'map' }, children);
}

export const Marker = ({ title, coordinate }) => createElement(View, { testID: 'map-pin', title, coordinate });
export const Circle = ({ radius }) => createElement(View, { testID: 'map-circle', radius });
export const PROVIDER_GOOGLE = 'google';
