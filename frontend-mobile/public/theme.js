// Runs before the first paint, so that a chosen theme holds while the app is still loading.
const chosenTheme = /"theme":"(light|dark)"/.exec(localStorage.getItem("prefs"));
if (chosenTheme) document.documentElement.style.colorScheme = chosenTheme[1];
