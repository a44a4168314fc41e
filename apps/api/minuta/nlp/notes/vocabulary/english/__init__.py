"""The verbs, cues and phrases of English."""
