#!/bin/sh
# The Hermes compiler with the extra flag of android/app/build.gradle. React Native's Xcode script
# accepts a compiler path but no flags.
system=$([ "$(uname)" = Darwin ] && echo osx || echo linux64)
exec "$(dirname "$0")/../node_modules/hermes-compiler/hermesc/$system-bin/hermesc" \
  -fstrip-function-names "$@"
