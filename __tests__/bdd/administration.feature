Feature: Administration of users and projects

  Scenario: 2. Admin creates a field officer
    Given an admin is signed in
    When the admin creates a field user
    Then that user can sign in

  Scenario: 3. Project created and assigned
    Given an admin is signed in
    When the admin creates a project with cost 1,00,00,000 and assigns the field officer
    Then the project appears in the field officer's list
    And the project appears on the field officer's map

  Scenario: 11. Closed project
    Given an admin is signed in
    And a project that is assigned to a user of each writing role is completed
    When the admin closes the project
    Then "Add update" is hidden for every user
