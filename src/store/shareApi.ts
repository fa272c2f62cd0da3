import { shareFiles } from '../usecases/files/shareFiles';
import { api, defineMutation } from './api';

export const { useShareFilesMutation } = api.injectEndpoints({
  endpoints: build => ({
    shareFiles: build.mutation(defineMutation(shareFiles)),
  }),
});
