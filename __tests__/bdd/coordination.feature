Feature: Coordination between the field and the office

  Scenario: Return, notification, comment, correction and approval need no manual refresh
    Given a reviewer and an officer with a submitted update each have the app open
    When the reviewer returns the update because "The culvert is not visible."
    Then the officer's notification opens the update with "The culvert is not visible."
    When the officer comments "Do you mean the one at km 6/100?"
    Then the reviewer's notification opens the update with "Do you mean the one at km 6/100?"
    When the reviewer comments "Yes, and the work is nearer 35%."
    Then the officer sees "Yes, and the work is nearer 35%."
    When the officer corrects the update to 35% and resends it
    And the reviewer opens the correction and approves it
    Then the officer sees "Approved"
    And the officer sees "35%"
    And the officer sees "In progress"
