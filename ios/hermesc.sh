#!/bin/bash
# Hermes's compiler with one more flag, for which React Native's Xcode script has no
# setting. android/app/build.gradle says what it is for.
exec "$HERMESC" "$@" -fstrip-function-names
