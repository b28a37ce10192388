name: iOS

on:
  push:
    branches: [main]
  pull_request:
  workflow_dispatch:

permissions:
  contents: read

concurrency:
  group: ios-${{ github.ref }}
  cancel-in-progress: true

jobs:
  build:
    runs-on: macos-26
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v5

      - uses: actions/setup-node@v5
        with:
          node-version: 24
          cache: npm

      - uses: ruby/setup-ruby@v1
        with:
          ruby-version: '3.3'
          bundler-cache: true

      - run: npm ci

      - name: Install pods
        working-directory: ios
        run: bundle exec pod install

      - name: Build the app and the widget extension, unsigned
        working-directory: ios
        run: >
          xcodebuild build -quiet
          -workspace Jotbell.xcworkspace
          -scheme Jotbell
          -configuration Release
          -destination generic/platform=iOS
          -derivedDataPath build/DerivedData
          CODE_SIGNING_ALLOWED=NO

      - name: Check the app bundle
        working-directory: ios/build/DerivedData/Build/Products/Release-iphoneos/Jotbell.app
        run: |
          test -f main.jsbundle
          test -x PlugIns/JotbellWidgets.appex/JotbellWidgets
          grep -rq AddTodoIntent Metadata.appintents
          grep -rq OpenQuickAddIntent PlugIns/JotbellWidgets.appex/Metadata.appintents
