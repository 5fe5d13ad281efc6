module.exports = {
  content: ["./src/**/*.tsx"],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    colors: { transparent: "transparent", ...require("./tailwind.palette.json") },
    fontFamily: { screen: ["VT323"], stamp: ["IBMPlexMono"] },
    fontSize: {
      hash: ["13px", "20px"],
      small: ["17px", "20px"],
      body: ["20px", "24px"],
      large: ["26px", "30px"],
      title: ["34px", "40px"],
    },
  },
};
