import type { RequestParts, RouteInput, RouteName } from '@stickside/contract';

import type { RequestOptions, TestServer } from '../TestServer';

export type SampleRequest = RequestParts & RequestOptions;

type Sample<Name extends RouteName> = RouteInput<Name> & Pick<RequestOptions, 'file'>;

/** Valid input for each route, with every id field filled. A function prepares what it needs. */
export type Samples<RouteGroup> = {
  [Name in keyof RouteGroup & RouteName]:
    Sample<Name> | ((server: TestServer) => Promise<Sample<Name>>);
};
