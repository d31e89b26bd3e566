name: Build Android APK

on:
  push:
    branches: [main]
  pull_request:
  workflow_dispatch:

permissions:
  contents: read

jobs:
  build:
    # The image provides the Android SDK and its accepted licences.
    runs-on: ubuntu-24.04
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v4

      - uses: actions/setup-java@v4
        with:
          distribution: temurin
          java-version: 17
          cache: gradle

      - uses: actions/setup-node@v4
        with:
          node-version: 22
          cache: npm

      - run: npm ci

      - name: Decode the release keystore
        env:
          STORE_BASE64: ${{ secrets.PERCH_RELEASE_STORE_BASE64 }}
        # Without the secret, as in a pull request from a fork, the APK is unsigned.
        if: env.STORE_BASE64 != ''
        run: |
          base64 --decode <<< "$STORE_BASE64" > "$RUNNER_TEMP/release.keystore"
          echo "PERCH_RELEASE_STORE_FILE=$RUNNER_TEMP/release.keystore" >> "$GITHUB_ENV"

      - name: Run the unit tests and build the APK
        working-directory: android
        env:
          PERCH_RELEASE_STORE_PASSWORD: ${{ secrets.PERCH_RELEASE_STORE_PASSWORD }}
          PERCH_RELEASE_KEY_ALIAS: ${{ secrets.PERCH_RELEASE_KEY_ALIAS }}
          PERCH_RELEASE_KEY_PASSWORD: ${{ secrets.PERCH_RELEASE_KEY_PASSWORD }}
        run: >-
          ./gradlew :app:testReleaseUnitTest :app:assembleRelease -PreactNativeArchitectures=armeabi-v7a,arm64-v8a

      - uses: actions/upload-artifact@v4
        with:
          name: perch-release
          path: |
            android/app/build/outputs/apk/release/*.apk
            android/app/build/outputs/mapping/release/mapping.txt
          if-no-files-found: error
