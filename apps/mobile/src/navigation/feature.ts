import type { Access } from '@porchlight/contract/route';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { RootParams } from './params';

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

export type ScreenAccess = Access | 'signedOut';

/** What a feature adds to the navigator. */
export type Feature<Params> = {
  tab?: ComponentType;
  screens: {
    [Name in keyof Params & keyof RootParams]?: {
      component: ComponentType<ScreenProps<Name>>;
      access: ScreenAccess;
      /** Follows `porchlight://` in a link. */
      path: string;
    };
  };
};
