@font-face {
  font-family: "Lexend-Bold";
  src: url("/assets/fonts/Lexend-Bold.ttf");
}

@font-face {
  font-family: "Lexend-SemiBold";
  src: url("/assets/fonts/Lexend-SemiBold.ttf");
}

@font-face {
  font-family: "SourceSans3-Regular";
  src: url("/assets/fonts/SourceSans3-Regular.ttf");
}

@font-face {
  font-family: "SourceSans3-SemiBold";
  src: url("/assets/fonts/SourceSans3-SemiBold.ttf");
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}
