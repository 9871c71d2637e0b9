const path = require("node:path");
const CopyPlugin = require("copy-webpack-plugin");
const MinimizerPlugin = require("minimizer-webpack-plugin");
const { DefinePlugin } = require("webpack");
const { GenerateSW } = require("workbox-webpack-plugin");

// These libraries publish JSX or worklets that still need Babel.
const UNCOMPILED_LIBRARIES =
  /node_modules[\\/]react-native-(gesture-handler|reanimated|worklets|toast-message)[\\/]/;

const babelLoader = {
  loader: "babel-loader",
  options: {
    configFile: false,
    presets: ["@babel/preset-typescript", ["@babel/preset-react", { runtime: "automatic" }]],
    plugins: [
      ["react-native-worklets/plugin", { omitNativeOnlyData: true, substituteWebPlatformChecks: true }],
    ],
  },
};

// Without `skipWaiting`, an update takes over only after the last window has closed, so it interrupts no work.
const SERVICE_WORKER_OPTIONS = {
  clientsClaim: true,
  navigateFallback: "/index.html",
  inlineWorkboxRuntime: true,
  maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
};

/** `entry` is the directory of the entry point: "desktop" or "dev". */
module.exports = ({ entry }, { mode }) => ({
  entry: {
    database: "./desktop/database.ts",
    main: { import: `./${entry}/index.tsx`, dependOn: "database" },
  },
  output: {
    path: path.resolve("dist"),
    publicPath: "/",
    chunkFilename: "[name].[contenthash].js",
    clean: true,
  },
  devtool: mode === "development" && "cheap-module-source-map",
  cache: { type: "filesystem", name: `${entry}-${mode}`, buildDependencies: { config: [__filename] } },
  resolve: {
    alias: { "react-native$": "react-native-web" },
    // ".web.js" selects the browser builds that libraries publish. The app has no such files.
    extensions: [".web.js", ".tsx", ".ts", ".js"],
  },
  module: {
    rules: [
      { test: /\.tsx?$/, use: babelLoader },
      { test: /\.js$/, include: UNCOMPILED_LIBRARIES, use: babelLoader },
      { test: /\.js$/, resolve: { fullySpecified: false } },
      { test: /\.png$/, type: "asset/resource" },
    ],
  },
  plugins: [
    new DefinePlugin({ __DEV__: mode === "development", "process.env.JEST_WORKER_ID": "undefined" }),
    new CopyPlugin({ patterns: ["desktop/public", { from: "assets", to: "assets" }] }),
    entry === "desktop" && new GenerateSW(SERVICE_WORKER_OPTIONS),
  ],
  // webpack's own minifier gives two variables of final-form the same name, which breaks every form.
  optimization: { minimizer: [new MinimizerPlugin({ minify: MinimizerPlugin.esbuildMinify })] },
  performance: false,
  watchOptions: { ignored: /node_modules/ },
  stats: "minimal",
  devServer: {
    host: "127.0.0.1",
    port: process.env.PORT ?? 8080,
    historyApiFallback: true,
    static: false,
    compress: false,
    hot: false,
    client: { logging: "warn", overlay: { runtimeErrors: false } },
  },
});
