name: Android

on:
  push:
    branches: [main]
  pull_request:
  workflow_dispatch:

permissions:
  contents: read

concurrency:
  group: android-${{ github.ref }}
  cancel-in-progress: true

jobs:
  build:
    runs-on: ubuntu-latest
    timeout-minutes: 60
    env:
      HAS_KEYSTORE: ${{ github.event_name != 'pull_request' && secrets.JOTBELL_KEYSTORE_BASE64 != '' }}
    steps:
      - uses: actions/checkout@v5

      - uses: actions/setup-node@v5
        with:
          node-version: 24
          cache: npm

      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17
          cache: gradle

      - run: npm ci

      - name: Decode the release keystore
        if: env.HAS_KEYSTORE == 'true'
        env:
          KEYSTORE_BASE64: ${{ secrets.JOTBELL_KEYSTORE_BASE64 }}
        run: |
          base64 --decode <<< "$KEYSTORE_BASE64" > "$RUNNER_TEMP/release.keystore"
          echo "JOTBELL_KEYSTORE_PATH=$RUNNER_TEMP/release.keystore" >> "$GITHUB_ENV"

      # The x86 architectures are left out, because phones use Arm.
      - name: Build the release APK
        working-directory: android
        env:
          JOTBELL_KEYSTORE_PASSWORD: ${{ env.HAS_KEYSTORE == 'true' && secrets.JOTBELL_KEYSTORE_PASSWORD || '' }}
          JOTBELL_KEY_ALIAS: ${{ env.HAS_KEYSTORE == 'true' && secrets.JOTBELL_KEY_ALIAS || '' }}
          JOTBELL_KEY_PASSWORD: ${{ env.HAS_KEYSTORE == 'true' && secrets.JOTBELL_KEY_PASSWORD || '' }}
        run: ./gradlew :app:assembleRelease -PreactNativeArchitectures=armeabi-v7a,arm64-v8a

      - name: Check that the APK has no network permission
        run: |
          "$ANDROID_HOME/cmdline-tools/latest/bin/apkanalyzer" manifest permissions \
            android/app/build/outputs/apk/release/*.apk > "$RUNNER_TEMP/permissions.txt"
          cat "$RUNNER_TEMP/permissions.txt"
          if grep -E 'INTERNET|NETWORK|WIFI' "$RUNNER_TEMP/permissions.txt"; then
            exit 1
          fi

      - uses: actions/upload-artifact@v5
        with:
          name: jotbell-apk
          path: android/app/build/outputs/apk/release/*.apk
          if-no-files-found: error
          retention-days: 14
