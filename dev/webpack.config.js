const path = require('node:path');
const HtmlWebpackPlugin = require('html-webpack-plugin');
const {DefinePlugin} = require('webpack');

const rootDirectory = path.resolve(__dirname, '..');
const resolveFromRoot = relativePath => path.join(rootDirectory, relativePath);

const TRANSPILED_PATHS = [
  'App.tsx',
  'src',
  'core/src',
  'dev',
  'node_modules/react-native-css-interop',
  'node_modules/react-native-reanimated',
  'node_modules/react-native-worklets',
];

module.exports = {
  mode: 'development',
  context: rootDirectory,
  entry: './dev/index.tsx',
  devtool: 'eval',
  cache: {type: 'filesystem', buildDependencies: {config: [__filename]}},
  stats: 'errors-only',
  output: {publicPath: '/'},
  resolve: {
    alias: {'react-native$': 'react-native-web'},
    extensions: [
      '.web.tsx',
      '.web.ts',
      '.web.js',
      '.tsx',
      '.ts',
      '.js',
      '.mjs',
      '.json',
    ],
  },
  module: {
    rules: [
      {test: /\.m?js$/, resolve: {fullySpecified: false}},
      {
        test: /\.[jt]sx?$/,
        include: TRANSPILED_PATHS.map(resolveFromRoot),
        loader: 'babel-loader',
        options: {
          configFile: false,
          cwd: rootDirectory,
          sourceType: 'unambiguous',
          presets: [
            [
              'module:@react-native/babel-preset',
              {disableImportExportTransform: true, enableBabelRuntime: false},
            ],
            'nativewind/babel',
          ],
          plugins: [
            ['module-resolver', {cwd: rootDirectory, alias: {'@': './src'}}],
          ],
        },
      },
      {
        test: /\.css$/,
        use: [
          'style-loader',
          'css-loader',
          {
            loader: 'postcss-loader',
            options: {postcssOptions: {plugins: ['tailwindcss']}},
          },
        ],
      },
      {test: /\.(png|ttf)$/, type: 'asset/resource'},
    ],
  },
  plugins: [
    new HtmlWebpackPlugin({template: './dev/index.html'}),
    new DefinePlugin({
      __DEV__: true,
      global: 'globalThis',
      'process.env.JEST_WORKER_ID': 'undefined',
    }),
  ],
  devServer: {
    host: 'localhost',
    port: Number(process.env.PREVIEW_PORT ?? 3000),
    hot: false,
    compress: false,
    static: false,
    client: {overlay: false},
  },
};
