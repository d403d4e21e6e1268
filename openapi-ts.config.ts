import {defineConfig} from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: 'src/generated',
  plugins: [
    // Without throwOnError, React Query would see a 4xx response as success.
    {name: '@hey-api/client-axios', throwOnError: true},
    {name: '@hey-api/typescript'},
    // The app creates a client for each account and passes it to every call.
    {name: '@hey-api/sdk', client: false},
  ],
});
